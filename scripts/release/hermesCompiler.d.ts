export function getHermesCompilerPath(): string;
