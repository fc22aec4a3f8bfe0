-- Every signed-in request writes a counter. A crash only restarts the current windows.
ALTER TABLE "rate_counters" SET UNLOGGED;
