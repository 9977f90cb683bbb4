import { getPorts, portOffset } from '../../scripts/ports.mts';

/** Lets the tests run while `npm run dev` is running. */
export const testPortOffset = portOffset + 10;

const ports = getPorts(testPortOffset);

export const apiUrl = `http://localhost:${ports.api}`;
export const previewUrl = `http://localhost:${ports.preview}`;
export const consoleUrl = `http://localhost:${ports.console}/console/`;
