import {
  purchaseListSchema,
  purchaseSchema,
  type Purchase,
  type PurchaseReport,
} from '@dinfa/core';
import type { HttpClient } from './httpClient';

export interface PurchasesApi {
  listPurchases: () => Promise<Purchase[]>;
  recordPurchase: (report: PurchaseReport) => Promise<Purchase>;
}

export function createPurchasesApi(http: HttpClient): PurchasesApi {
  const path = '/purchases';
  return {
    listPurchases: async () => (await http.fetchJson(purchaseListSchema, { path })).items,
    recordPurchase: (body) => http.fetchJson(purchaseSchema, { method: 'POST', path, body }),
  };
}
