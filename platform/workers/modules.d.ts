declare module '@journeyapps/wa-sqlite/src/examples/OPFSCoopSyncVFS.js' {
  export const OPFSCoopSyncVFS: { create: (name: string, module: unknown) => Promise<SQLiteVFS> };
}

/** The workers' bundler loads a font as Base64. */
declare module '*.ttf' {
  const base64: string;
  export default base64;
}

interface FileSystemFileHandle {
  move(newName: string): Promise<void>;
}
