import type { Language } from '../accounts';
import { roundNumber } from '../common';
import type { AlertType } from './thresholds';

const DESCRIPTIONS: Record<Language, Record<AlertType, (value: number) => string>> = {
  en: {
    storm: () => 'Thunderstorm',
    rain: (rainMm) => `Rain ${rainMm} mm/h`,
    wind: (windKmh) => `Wind ${windKmh} km/h`,
    tempChange: (changeC) =>
      `Temperature ${changeC < 0 ? 'drops' : 'rises'} ${Math.abs(changeC)} °C`,
  },
  th: {
    storm: () => 'ฝนฟ้าคะนอง',
    rain: (rainMm) => `ฝนตก ${rainMm} มม./ชม.`,
    wind: (windKmh) => `ลมแรง ${windKmh} กม./ชม.`,
    tempChange: (changeC) => `อุณหภูมิ${changeC < 0 ? 'ลดลง' : 'สูงขึ้น'} ${Math.abs(changeC)} °C`,
  },
};

/** Names an alert in the same words in a notification and in the app. */
export function describeAlert(
  { type, value }: { type: AlertType; value: number },
  language: Language,
): string {
  return DESCRIPTIONS[language][type](roundNumber(value, 1));
}
