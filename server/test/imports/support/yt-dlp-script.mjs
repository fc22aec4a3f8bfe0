#!/usr/bin/env node
// Stands in for yt-dlp. It follows the scenario.json beside it and records each call in calls.jsonl.
import { spawn } from 'node:child_process';
import { appendFileSync, copyFileSync, readFileSync } from 'node:fs';

const commandArguments = process.argv.slice(2);
const scenario = JSON.parse(readFileSync(new URL('scenario.json', import.meta.url), 'utf8'));
const STEP_BY_OPTION = {
  '--version': scenario.version,
  '--list-impersonate-targets': scenario.targets,
  '-J': scenario.metadata,
  '--write-thumbnail': scenario.thumbnail,
  '--format': scenario.video,
};
const step = STEP_BY_OPTION[commandArguments.find((option) => option in STEP_BY_OPTION)] ?? {};

// A child that holds the output pipes, as the payload of yt-dlp's single-file build does.
if (step.stalls) spawn('sleep', ['120'], { stdio: 'inherit' });
const call = { commandArguments, pid: process.pid };
appendFileSync(new URL('calls.jsonl', import.meta.url), `${JSON.stringify(call)}\n`);

if (step.filePath) {
  const template = commandArguments[commandArguments.indexOf('-o') + 1];
  const outputPath = template.replace('%(ext)s', 'bin');
  copyFileSync(step.filePath, outputPath);
  console.log(outputPath);
}
if (step.stdout) console.log(step.stdout);
if (step.stderr) {
  console.error(step.stderr);
  process.exitCode = 1;
}
