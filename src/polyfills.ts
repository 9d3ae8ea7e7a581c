// The CommonJS entry of three calls `process.emitWarning` on import, and React Native lacks it.
process.emitWarning ??= () => undefined
