import { clampNumber } from '@dinfa/core';
import { Animated } from 'react-native';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: 180, useNativeDriver: true };

/** The scale and offset of a photo. A change moves the view without a render. */
export class PhotoZoom {
  private scale = 1;
  private offset = { x: 0, y: 0 };
  private readonly animatedScale = new Animated.Value(this.scale);
  private readonly animatedOffset = new Animated.ValueXY(this.offset);
  readonly style = {
    transform: [...this.animatedOffset.getTranslateTransform(), { scale: this.animatedScale }],
  };

  constructor(private readonly frame: { width: number; height: number }) {}

  get isZoomedIn(): boolean {
    return this.scale > 1;
  }

  /** The offset is limited to the amount by which the scale has enlarged `frame`. */
  movePhoto(changeX: number, changeY: number): void {
    const overflowRatio = (this.scale - 1) / 2;
    const [maxX, maxY] = [this.frame.width * overflowRatio, this.frame.height * overflowRatio];
    this.offset = {
      x: clampNumber(this.offset.x + changeX, -maxX, maxX),
      y: clampNumber(this.offset.y + changeY, -maxY, maxY),
    };
    this.animatedOffset.setValue(this.offset);
  }

  multiplyScale(factor: number): void {
    this.scale = clampNumber(this.scale * factor, 1, MAX_SCALE);
    this.animatedScale.setValue(this.scale);
    this.movePhoto(0, 0);
  }

  toggleZoom(): void {
    this.scale = this.isZoomedIn ? 1 : DOUBLE_TAP_SCALE;
    this.offset = { x: 0, y: 0 };
    Animated.timing(this.animatedScale, { ...TIMING, toValue: this.scale }).start();
    Animated.timing(this.animatedOffset, { ...TIMING, toValue: this.offset }).start();
  }
}
