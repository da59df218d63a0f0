import { Inflate } from 'fflate';

/** Replaces the inflate of zip.js, which loops forever if damaged data ends its stream early. */
export class InflateStream extends TransformStream<Uint8Array, Uint8Array> {
  constructor() {
    const inflate = new Inflate();
    super({
      start(controller) {
        inflate.ondata = (bytes) => controller.enqueue(bytes);
      },
      transform: (bytes) => inflate.push(bytes),
      flush: () => inflate.push(new Uint8Array(), true),
    });
  }
}
