import type { Point } from '@pinecap/contracts/common';
import type {
  CompassHeading,
  LocationService,
  PermissionStatus,
  PositionFix,
} from '@pinecap/mobile/shared/platform';
import { SAMPLE_AREA_CENTER } from '../../../seed/sample-area';

export class FakeLocationService implements LocationService {
  permission: PermissionStatus = 'granted';
  /** The user's answer when the app prompts while `permission` is `undetermined`. */
  promptResponse: PermissionStatus = 'granted';
  isApproximate = false;
  isEnabled = true;
  /** Null simulates a GPS without signal. */
  position: Point | null = SAMPLE_AREA_CENTER;
  accuracyMeters = 8;
  fixAgeMs = 0;
  /** Null simulates a phone without a compass. */
  heading: CompassHeading | null = { degrees: 0, needsCalibration: false };
  private readonly fixListeners = new Set<(fix: PositionFix) => void>();
  private readonly headingListeners = new Set<(heading: CompassHeading | null) => void>();

  get watcherCount(): number {
    return this.fixListeners.size + this.headingListeners.size;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptResponse;
    return this.permission;
  }

  async isPermissionApproximate() {
    return this.isApproximate;
  }

  async getLastKnownFix() {
    return this.createFix();
  }

  watchPosition(onFix: (fix: PositionFix) => void, onUnavailable: () => void) {
    this.fixListeners.add(onFix);
    void this.getLastKnownFix().then((fix) => {
      if (!this.fixListeners.has(onFix)) return;
      if (!this.isEnabled) onUnavailable();
      if (fix) onFix(fix);
    });
    return () => void this.fixListeners.delete(onFix);
  }

  watchHeading(onHeading: (heading: CompassHeading | null) => void) {
    this.headingListeners.add(onHeading);
    onHeading(this.heading);
    return () => void this.headingListeners.delete(onHeading);
  }

  emitFix(position: Point, accuracyMeters = this.accuracyMeters): void {
    this.position = position;
    this.accuracyMeters = accuracyMeters;
    this.fixAgeMs = 0;
    const fix = this.createFix();
    if (fix) for (const listener of this.fixListeners) listener(fix);
  }

  emitHeading(degrees: number, needsCalibration = false): void {
    this.heading = { degrees, needsCalibration };
    for (const listener of this.headingListeners) listener(this.heading);
  }

  private createFix(): PositionFix | null {
    if (!this.position || !this.isEnabled || this.permission !== 'granted') return null;
    return {
      point: this.position,
      accuracyMeters: this.accuracyMeters,
      timestampMs: Date.now() - this.fixAgeMs,
    };
  }
}
