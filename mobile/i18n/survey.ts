import {
  MAX_BOUNDARY_FILE_BYTES,
  MAX_GOOD_ACCURACY_M,
  MAX_LOOP_AREA_PCT,
  MAX_POLYGON_POINT_COUNT,
  MEGABYTE,
  type BoundaryFileErrorCode,
} from '@dinfa/core';
import { defineMessages } from './messages';
import { formatNumber } from './numbers';

const MAX_FILE_MB = MAX_BOUNDARY_FILE_BYTES / MEGABYTE;
const MAX_POINTS = formatNumber(MAX_POLYGON_POINT_COUNT);

export const surveyMessages = defineMessages({
  en: {
    intro:
      'Tap the map, or walk the field with GPS. Two points give a length, three or more an area.',
    startWalk: 'Walk with GPS',
    walkHint: 'Stand at each corner and add the point',
    stopWalk: 'Stop GPS',
    addPosition: 'Add this point',
    searching: 'Searching for GPS',
    goodAccuracy: (accuracy: string): string => `GPS good ${accuracy}`,
    poorAccuracy: (accuracy: string): string => `GPS weak ${accuracy}`,
    unknownAccuracy: 'GPS accuracy unknown',
    samePosition: 'This point is already added. Walk to the next corner.',
    points: 'Points',
    pointCount: (count: number): string =>
      count === 1 ? '1 point' : `${formatNumber(count)} points`,
    segment: (length: string, pointNumber: number): string => `${length} to point ${pointNumber}`,
    morePoints: (count: number): string =>
      `And ${formatNumber(count)} more. A shared file has every point.`,
    uncertainty: 'GPS uncertainty',
    poorPoints: `Points worse than ±${MAX_GOOD_ACCURACY_M} m`,
    removeLoops: (count: number): string =>
      count === 1 ? 'Remove 1 small loop' : `Remove ${count} small loops`,
    loopHint: (area: string): string => `That is ${area}, under ${MAX_LOOP_AREA_PCT}% of the area.`,
    importFile: 'Import a boundary',
    importTitle: 'Use a file from another app',
    importHint: `KML, KMZ, GeoJSON, GPX or CSV with latitude and longitude, up to ${MAX_FILE_MB} MB.`,
    importFailed: 'Could not import this file',
    chooseFile: 'Choose a file',
    chooseBoundary: 'Choose a boundary',
    unnamedBoundary: (number: number): string => `Boundary ${number}`,
    holesLeftOut: (count: number): string =>
      count === 1
        ? '1 hole was left out, so the area includes it.'
        : `${count} holes were left out, so the area includes them.`,
    rowError: (rowNumber: number, reason: string): string => `Row ${rowNumber}: ${reason}`,
    fileErrors: {
      unsupportedFormat: 'Choose a KML, KMZ, GeoJSON, GPX or CSV file.',
      tooLarge: `The file holds more than ${MAX_FILE_MB} MB. Export only the field that you need.`,
      tooManyPoints: `The boundary has more than ${MAX_POINTS} points. Simplify it and export it again.`,
      notUtf8: 'The file is not UTF-8 text. Save it again as UTF-8, such as "CSV UTF-8" in Excel.',
      malformed: 'The file is damaged or incomplete. Export it again.',
      noBoundary: 'The file has no boundary, line or track.',
      missingColumns: 'The file needs a header row with "latitude" and "longitude" columns.',
      singlePointName: 'No other row has this name. Give all points of a boundary the same name.',
      projectedCoordinates:
        'The file uses UTM or another coordinate system. Export it as latitude and longitude (WGS 84).',
      invalidCoordinates:
        'A latitude or longitude is missing, unreadable, swapped or out of range.',
    } satisfies Record<BoundaryFileErrorCode, string>,
  },
  th: {
    intro: 'แตะแผนที่หรือเดินรอบแปลงด้วย GPS สองจุดได้ระยะทาง สามจุดขึ้นไปได้เนื้อที่',
    startWalk: 'เดินวัด GPS',
    walkHint: 'ยืนที่มุมแปลงแล้วกดเพิ่มจุดทีละมุม',
    stopWalk: 'หยุด GPS',
    addPosition: 'เพิ่มจุดนี้',
    searching: 'กำลังหาสัญญาณ GPS',
    goodAccuracy: (accuracy) => `GPS ดี ${accuracy}`,
    poorAccuracy: (accuracy) => `GPS อ่อน ${accuracy}`,
    unknownAccuracy: 'ไม่ทราบความแม่นยำ GPS',
    samePosition: 'เพิ่มจุดนี้แล้ว กรุณาเดินไปมุมถัดไป',
    points: 'จุดที่วัด',
    pointCount: (count) => `${formatNumber(count)} จุด`,
    segment: (length, pointNumber) => `${length} ถึงจุดที่ ${pointNumber}`,
    morePoints: (count) => `และอีก ${formatNumber(count)} จุด ดูครบทุกจุดได้ในไฟล์ที่แชร์`,
    uncertainty: 'GPS คลาดเคลื่อน',
    poorPoints: `จุดที่คลาดเกิน ±${MAX_GOOD_ACCURACY_M} ม.`,
    removeLoops: (count) => `ลบเส้นวนเล็ก ๆ ${count} วง`,
    loopHint: (area) => `คิดเป็น ${area} ไม่ถึง ${MAX_LOOP_AREA_PCT}% ของเนื้อที่`,
    importFile: 'นำเข้าขอบเขต',
    importTitle: 'ใช้ไฟล์จากแอปอื่น',
    importHint: `ไฟล์ KML, KMZ, GeoJSON, GPX หรือ CSV ที่มีละติจูดและลองจิจูด ไม่เกิน ${MAX_FILE_MB} MB`,
    importFailed: 'นำเข้าไฟล์นี้ไม่ได้',
    chooseFile: 'เลือกไฟล์',
    chooseBoundary: 'เลือกขอบเขต',
    unnamedBoundary: (number) => `ขอบเขตที่ ${number}`,
    holesLeftOut: (count) => `ไม่ได้นำเข้าช่องว่างด้านใน ${count} ช่อง เนื้อที่จึงรวมส่วนนั้นด้วย`,
    rowError: (rowNumber, reason) => `แถวที่ ${rowNumber}: ${reason}`,
    fileErrors: {
      unsupportedFormat: 'กรุณาเลือกไฟล์ KML, KMZ, GeoJSON, GPX หรือ CSV',
      tooLarge: `ไฟล์มีข้อมูลเกิน ${MAX_FILE_MB} MB กรุณาส่งออกเฉพาะแปลงที่ต้องการ`,
      tooManyPoints: `ขอบเขตมีเกิน ${MAX_POINTS} จุด กรุณาลดจำนวนจุดแล้วส่งออกใหม่`,
      notUtf8: 'ไฟล์ไม่ใช่ข้อความ UTF-8 กรุณาบันทึกใหม่เป็น UTF-8 เช่น "CSV UTF-8" ใน Excel',
      malformed: 'ไฟล์เสียหรือไม่ครบ กรุณาส่งออกใหม่',
      noBoundary: 'ไฟล์นี้ไม่มีขอบเขต เส้น หรือเส้นทาง',
      missingColumns: 'ไฟล์ต้องมีแถวหัวตารางที่มีคอลัมน์ "ละติจูด" และ "ลองจิจูด"',
      singlePointName: 'ไม่มีแถวอื่นที่ใช้ชื่อนี้ ทุกจุดของขอบเขตเดียวกันต้องใช้ชื่อเดียวกัน',
      projectedCoordinates: 'ไฟล์ใช้พิกัด UTM หรือระบบพิกัดอื่น กรุณาส่งออกเป็นละติจูดและลองจิจูด (WGS 84)',
      invalidCoordinates: 'ละติจูดหรือลองจิจูดขาดหาย อ่านไม่ได้ สลับกัน หรือเกินช่วง',
    },
  },
});
