import {
  countLocalDays,
  type AdviceLevel,
  type DryingAdvice,
  type FertilisingAdvice,
  type SprayAdvice,
  type SprayReason,
  type WateringAdvice,
} from '@dinfa/core';
import { adviceMessages } from '../../i18n/advice';
import { useDateFormatter } from '../../i18n/dates';
import { useMessages } from '../../i18n/messages';
import { formatNumber, formatRain } from '../../i18n/numbers';

export interface AdviceText {
  level: AdviceLevel;
  conclusion: string;
  reason: string;
}

interface AdviceWording {
  describeSprayReason: (reason: SprayReason | null) => string;
  describeSpraying: (advice: SprayAdvice) => AdviceText;
  describeFertilising: (advice: FertilisingAdvice) => AdviceText;
  describeDrying: (advice: DryingAdvice) => AdviceText;
  describeWatering: (advice: WateringAdvice) => AdviceText;
}

/** Turns the levels and reasons that `core` returns into sentences. */
export function useAdviceWording(timeZone: string, now: Date): AdviceWording {
  const messages = useMessages(adviceMessages);
  const { formatDay, formatTime } = useDateFormatter(timeZone);

  const formatNearDay = (time: string): string =>
    [messages.today, messages.tomorrow][countLocalDays(now, time, timeZone)] ?? formatDay(time);

  const describeUnknown = (conclusion: string): AdviceText => ({
    level: 'unknown',
    conclusion,
    reason: messages.missingData,
  });

  function describeSprayReason(reason: SprayReason | null): string {
    if (!reason) return messages.goodHour;
    if (reason.kind === 'rain') return messages.rainFrom(formatTime(reason.time));
    return 'value' in reason
      ? messages.sprayReadings[reason.kind](reason)
      : messages.sprayReasons[reason.kind];
  }

  function describeSpraying({ level, window, reason }: SprayAdvice): AdviceText {
    if (level === 'unknown') return describeUnknown(messages.spraying);
    const reasonText = describeSprayReason(reason);
    if (!window) return { level, conclusion: messages.noSprayWindow, reason: reasonText };
    const times = `${formatTime(window.startTime)}–${formatTime(window.endTime)}`;
    return {
      level,
      conclusion: messages.sprayWindow(formatNearDay(window.startTime), times),
      reason: level === 'good' && reason ? messages.afterWindow(reasonText) : reasonText,
    };
  }

  function describeFertilising(advice: FertilisingAdvice): AdviceText {
    if (advice.level === 'unknown') return describeUnknown(messages.fertilising);
    const rain = formatRain(advice.rainMm);
    return {
      level: advice.level,
      conclusion: messages.fertiliseConclusions[advice.level],
      reason:
        advice.level === 'stop'
          ? messages.heavyRain(formatNearDay(advice.time), rain)
          : messages.fertiliseRain(rain),
    };
  }

  function describeDrying(advice: DryingAdvice): AdviceText {
    if (advice.level === 'unknown') return describeUnknown(messages.drying);
    return {
      level: advice.level,
      conclusion:
        'dayCount' in advice
          ? messages.dryingDays(advice.dayCount, formatNearDay(advice.startTime))
          : messages.noDryingDays,
      reason: messages.dryingNeed,
    };
  }

  function describeWatering(advice: WateringAdvice): AdviceText {
    if (advice.level === 'unknown') return describeUnknown(messages.watering);
    const { level, dayCount, rainMm, evaporationMm, deficitM3PerRai } = advice;
    return {
      level,
      conclusion:
        level === 'good'
          ? messages.rainSuffices
          : messages.waterShortage(formatNumber(Math.ceil(deficitM3PerRai))),
      reason: messages.waterBalance(dayCount, formatRain(rainMm), formatRain(evaporationMm)),
    };
  }

  return {
    describeSprayReason,
    describeSpraying,
    describeFertilising,
    describeDrying,
    describeWatering,
  };
}
