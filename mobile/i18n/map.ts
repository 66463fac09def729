import {
  MAX_POLYGON_POINT_COUNT,
  type PolygonError,
  type TypedCoordinatesError,
} from '@dinfa/core';
import { defineMessages } from './messages';
import { formatNumber } from './numbers';

export const mapMessages = defineMessages({
  en: {
    map: 'Map',
    pin: 'Pin',
    position: 'My position',
    corner: (number: number): string => `Corner ${number}`,
    insertCorner: (number: number): string => `Add a corner after corner ${number}`,
    deleteCorner: 'Delete the selected corner',
    undo: 'Undo',
    locate: 'Go to my location',
    typeCoordinates: 'Type coordinates',
    coordinates: 'Latitude, longitude',
    coordinatesHint: 'One point per line, such as 16.43210, 102.82360',
    addCoordinates: 'Add to the map',
    lineError: (lineNumber: number, reason: string): string => `Line ${lineNumber}: ${reason}`,
    coordinateErrors: {
      unreadable: 'write two numbers with decimal points, such as 16.43210, 102.82360.',
      swapped: 'put the latitude first, then the longitude.',
      outOfRange: 'latitude is from -90 to 90 and longitude from -180 to 180.',
    } satisfies Record<TypedCoordinatesError, string>,
    tooManyPoints: `A boundary can have up to ${formatNumber(MAX_POLYGON_POINT_COUNT)} points.`,
    onePointOnly: 'A pin takes one point.',
    hints: {
      pin: 'Tap the map to place the pin',
      addCorners: 'Tap each corner of the field in order',
      editCorners: 'Tap a corner to select it. Hold it to drag.',
      zoomIn: 'Zoom in to edit the corners',
    },
    polygonErrors: {
      tooFewPoints: 'Add at least 3 different corners.',
      crossingEdges: 'The red edges cross. Move or delete a corner.',
      zeroArea: 'The corners are on one line. Move one of them.',
    } satisfies Record<PolygonError, string>,
  },
  th: {
    map: 'แผนที่',
    pin: 'หมุด',
    position: 'ตำแหน่งของฉัน',
    corner: (number) => `มุมที่ ${number}`,
    insertCorner: (number) => `เพิ่มมุมต่อจากมุมที่ ${number}`,
    deleteCorner: 'ลบมุมที่เลือก',
    undo: 'เลิกทำ',
    locate: 'ไปที่ตำแหน่งของฉัน',
    typeCoordinates: 'พิมพ์พิกัด',
    coordinates: 'ละติจูด, ลองจิจูด',
    coordinatesHint: 'บรรทัดละหนึ่งจุด เช่น 16.43210, 102.82360',
    addCoordinates: 'เพิ่มลงแผนที่',
    lineError: (lineNumber, reason) => `บรรทัดที่ ${lineNumber}: ${reason}`,
    coordinateErrors: {
      unreadable: 'ใส่ตัวเลขสองตัวที่ใช้จุดทศนิยม เช่น 16.43210, 102.82360',
      swapped: 'ใส่ละติจูดก่อน แล้วตามด้วยลองจิจูด',
      outOfRange: 'ละติจูดอยู่ระหว่าง -90 ถึง 90 และลองจิจูดอยู่ระหว่าง -180 ถึง 180',
    },
    tooManyPoints: `ขอบเขตมีได้สูงสุด ${formatNumber(MAX_POLYGON_POINT_COUNT)} จุด`,
    onePointOnly: 'หมุดใส่ได้จุดเดียว',
    hints: {
      pin: 'แตะแผนที่เพื่อปักหมุด',
      addCorners: 'แตะมุมแปลงทีละมุมตามลำดับ',
      editCorners: 'แตะมุมเพื่อเลือก กดค้างเพื่อลาก',
      zoomIn: 'ซูมเข้าเพื่อแก้ไขมุม',
    },
    polygonErrors: {
      tooFewPoints: 'ต้องมีอย่างน้อย 3 มุมที่ไม่ซ้ำกัน',
      crossingEdges: 'เส้นสีแดงตัดกัน กรุณาย้ายหรือลบมุม',
      zeroArea: 'ทุกมุมอยู่บนเส้นเดียวกัน กรุณาย้ายมุมใดมุมหนึ่ง',
    },
  },
});
