import { buildCrashReport } from '@/entities/usage/model/crash-report';

test('a crash report has the stack frames and nothing of the message', () => {
  const report = buildCrashReport(new TypeError('Cannot render "Sunday ragù"\n  at a low simmer'));

  expect(report).toEqual({
    errorName: 'TypeError',
    stack: expect.stringContaining('crash-report.test'),
  });
  expect(report.stack).not.toMatch(/ragù|simmer/);
});
