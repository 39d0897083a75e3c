/** Mono samples, good only until the call returns. Length and rate may differ from call to call. */
export type OnSamples = (samples: Float32Array, sampleRate: number) => void;

export type Listening =
  | { readonly status: "listening"; stop(): void }
  | { readonly status: "denied" }
  | { readonly status: "failed" };

export interface Microphone {
  /** Asks for permission if need be, and never rejects. No samples arrive after `stop`. */
  listen(onSamples: OnSamples): Promise<Listening>;
  /** Never prompts, so it can be polled. */
  isAllowed(): Promise<boolean>;
  /** Takes the user to where a refusal can be undone. */
  openSettings(): void;
}
