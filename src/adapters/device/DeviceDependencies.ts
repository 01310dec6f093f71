/** The adapters for files, pickers and viewers. */
export interface DeviceDependencies {}
