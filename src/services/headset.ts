/** A speech engine that owns the microphone and presses the control whose label is spoken. */
export interface SystemVoice {
  /** Directives for the engine, which it reads from the label of a screen's root view. */
  rootLabel: string
  /** Opens the system's dictation screen. Resolves to null if the user cancels. */
  dictateText(): Promise<string | null>
}

export interface Headset {
  /** Null on a headset that uses the app's `SpeechRecognizer`. */
  systemVoice: SystemVoice | null
}
