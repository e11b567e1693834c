import { normalizeTag } from '../items/tags';

const AGREEING_FRAME_COUNT = 3;
const WINDOW_FRAME_COUNT = 6;
const TICK_INTERVAL_MS = 100;
const ABSENCE_TICK_COUNT = 7;
const CAMERA_STARTUP_TICK_COUNT = 15;

interface VisibleTag {
  /** The indexes of the frames in the window that held the tag. */
  frameIndexes: number[];
  remainingTickCount: number;
  isReported: boolean;
}

/**
 * Turns camera frames into scans: a tag is reported once 3 of the last 6 non-empty frames hold it,
 * and again only after it has been out of view for 700 ms.
 *
 * Absence is counted in timer ticks. Frames cannot measure it, because a camera may skip the empty
 * ones, and by the clock a stall of the JS thread would look like an absence.
 */
export class CameraFrameFilter {
  private readonly visibleTags = new Map<string, VisibleTag>();
  private frameIndex = 0;

  /** Call when the camera starts. Returns the function to call when it stops. */
  startTimer(): () => void {
    // A label that lies in view while the camera restarts has not left the view.
    this.visibleTags.forEach(visible => (visible.remainingTickCount = CAMERA_STARTUP_TICK_COUNT));
    const timer = setInterval(() => this.expireAbsentTags(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  /** Takes the barcode values of one frame, and returns the tags that are newly scanned. */
  filterFrame(values: string[]): string[] {
    const tags = [...new Set(values.map(normalizeTag))].filter(Boolean);
    if (tags.length > 0) {
      this.frameIndex += 1;
    }
    return tags.filter(tag => this.recordTag(tag));
  }

  /** Returns whether this frame completes a scan of `tag`. */
  private recordTag(tag: string): boolean {
    const previous = this.visibleTags.get(tag);
    const wasReported = previous?.isReported ?? false;
    const frameIndexes = [...(previous?.frameIndexes ?? []), this.frameIndex].filter(
      index => index > this.frameIndex - WINDOW_FRAME_COUNT,
    );
    const isReported = wasReported || frameIndexes.length >= AGREEING_FRAME_COUNT;
    this.visibleTags.set(tag, { frameIndexes, isReported, remainingTickCount: ABSENCE_TICK_COUNT });
    return isReported && !wasReported;
  }

  private expireAbsentTags(): void {
    this.visibleTags.forEach((visible, tag) => {
      visible.remainingTickCount -= 1;
      if (visible.remainingTickCount === 0) {
        this.visibleTags.delete(tag);
      }
    });
  }
}
