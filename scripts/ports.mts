/** PORT_OFFSET moves every dev server, so that several checkouts can run side by side. */
export function getPorts(offset: number) {
  return {
    api: 4000 + offset,
    preview: 3000 + offset,
    console: 3001 + offset,
    metro: 8081 + offset,
  };
}

export const portOffset = Number(process.env.PORT_OFFSET ?? 0);
export const ports = getPorts(portOffset);
