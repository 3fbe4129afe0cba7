// The process that is killed. It runs one operation, and reports each event as a line of output.
import { writeSync } from 'node:fs';
import { createDevice } from './device.ts';
import type { ChildEvent, ChildRequest } from './kill.ts';
import { getOperation } from './operations/catalog.ts';

const { operationName, directory, moment }: ChildRequest = JSON.parse(process.argv[2] ?? '');

/** Synchronous, so that the parent has every event that precedes the kill. */
function reportEvent(event: ChildEvent): void {
  writeSync(process.stdout.fd, `${event}\n`);
}

function triggerKill(): void {
  if (moment.timing === 'before') process.kill(process.pid, 'SIGKILL');
  else reportEvent('killRequested');
}

const operation = getOperation(operationName);
let writeIndex = 0;
const device = createDevice(directory, {
  migrations: operation.migrations,
  interceptor(write) {
    if (writeIndex++ === moment.writeIndex) triggerKill();
    return write.perform();
  },
});

for (const step of operation.createSteps(device)) {
  await step.run();
  reportEvent('stepAcknowledged');
}

// An exit would close the database in good order. The open input keeps the process alive.
if (writeIndex > moment.writeIndex) process.stdin.resume();
