import type { PoolTerms } from '@crop-pool/core';

const ZONES: Record<string, string> = {
  BDT: 'Asia/Dhaka',
  BIF: 'Africa/Bujumbura',
  BOB: 'America/La_Paz',
  COP: 'America/Bogota',
  DZD: 'Africa/Algiers',
  EGP: 'Africa/Cairo',
  ETB: 'Africa/Addis_Ababa',
  GHS: 'Africa/Accra',
  GTQ: 'America/Guatemala',
  HNL: 'America/Tegucigalpa',
  HTG: 'America/Port-au-Prince',
  INR: 'Asia/Kolkata',
  IQD: 'Asia/Baghdad',
  JOD: 'Asia/Amman',
  KES: 'Africa/Nairobi',
  MAD: 'Africa/Casablanca',
  MGA: 'Indian/Antananarivo',
  MWK: 'Africa/Blantyre',
  MXN: 'America/Mexico_City',
  NGN: 'Africa/Lagos',
  NIO: 'America/Managua',
  NPR: 'Asia/Kathmandu',
  PEN: 'America/Lima',
  PHP: 'Asia/Manila',
  PKR: 'Asia/Karachi',
  RWF: 'Africa/Kigali',
  SDG: 'Africa/Khartoum',
  TND: 'Africa/Tunis',
  TZS: 'Africa/Dar_es_Salaam',
  UGX: 'Africa/Kampala',
  XAF: 'Africa/Douala',
  XOF: 'Africa/Abidjan',
  YER: 'Asia/Aden',
  ZAR: 'Africa/Johannesburg',
  ZMW: 'Africa/Lusaka',
};

/**
 * A page with no script cannot learn the reader's zone, so it names the pool's beside every time. For a pool that
 * was created without one, the currency is the best hint.
 */
export function timeZoneOf({ timeZone, currency }: PoolTerms): string {
  return timeZone ?? ZONES[currency] ?? 'UTC';
}
