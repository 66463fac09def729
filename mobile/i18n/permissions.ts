import { defineMessages } from './messages';

/** The prompts for permissions that only the system settings can grant. */
export const permissionMessages = defineMessages({
  en: {
    camera: {
      title: 'The camera is turned off',
      message: 'Allow the camera for Dinfa in your phone settings.',
    },
    location: {
      title: 'Location is turned off',
      message: 'Allow location for Dinfa in your phone settings.',
    },
    notifications: {
      title: 'Notifications are turned off',
      message: 'Allow notifications for Dinfa in your phone settings.',
    },
  },
  th: {
    camera: { title: 'ยังไม่ได้อนุญาตให้ใช้กล้อง', message: 'อนุญาตให้ดินฟ้าใช้กล้องในการตั้งค่าของมือถือ' },
    location: { title: 'ยังไม่ได้อนุญาตให้ใช้ตำแหน่ง', message: 'อนุญาตให้ดินฟ้าใช้ตำแหน่งในการตั้งค่าของมือถือ' },
    notifications: { title: 'ยังไม่ได้อนุญาตให้แจ้งเตือน', message: 'อนุญาตให้ดินฟ้าแจ้งเตือนในการตั้งค่าของมือถือ' },
  },
});
