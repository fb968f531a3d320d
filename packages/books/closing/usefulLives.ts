import {ACCOUNT_ID} from '../accounts/defaultChart';
import {MIN_USEFUL_LIFE_YEARS} from '../records/fixedAsset';

const {buildingFixtures, buildings, equipment, software, startupCosts, vehicles} = ACCOUNT_ID;

/** Statutory useful lives of what sole proprietors commonly buy. */
export const COMMON_ASSET_KINDS = {
  computer: {accountId: equipment, usefulLifeYears: 4},
  tablet: {accountId: equipment, usefulLifeYears: 4},
  camera: {accountId: equipment, usefulLifeYears: 5},
  officeMachine: {accountId: equipment, usefulLifeYears: 5},
  appliance: {accountId: equipment, usefulLifeYears: 6},
  furniture: {accountId: equipment, usefulLifeYears: 8},
  metalFurniture: {accountId: equipment, usefulLifeYears: 15},
  instrument: {accountId: equipment, usefulLifeYears: 5},
  salonEquipment: {accountId: equipment, usefulLifeYears: 5},
  signboard: {accountId: equipment, usefulLifeYears: 3},
  car: {accountId: vehicles, usefulLifeYears: 6},
  keiCar: {accountId: vehicles, usefulLifeYears: 4},
  truck: {accountId: vehicles, usefulLifeYears: 5},
  motorcycle: {accountId: vehicles, usefulLifeYears: 3},
  bicycle: {accountId: vehicles, usefulLifeYears: 2},
  software: {accountId: software, usefulLifeYears: 5},
  utilityFixtures: {accountId: buildingFixtures, usefulLifeYears: 15},
  shopFittings: {accountId: buildingFixtures, usefulLifeYears: 3},
  woodenOffice: {accountId: buildings, usefulLifeYears: 24},
  woodenShop: {accountId: buildings, usefulLifeYears: 22},
  concreteOffice: {accountId: buildings, usefulLifeYears: 50},
  concreteHome: {accountId: buildings, usefulLifeYears: 47},
  startupCosts: {accountId: startupCosts, usefulLifeYears: 5},
};
export type AssetKind = keyof typeof COMMON_ASSET_KINDS;

/** The simplified method (簡便法) for a second-hand asset: the rest of its life plus 20% of its age. */
export function computeSecondHandLifeYears(statutoryLifeYears: number, ageMonths: number): number {
  const lifeMonths = statutoryLifeYears * 12;
  const elapsedMonths = Math.min(ageMonths, lifeMonths);
  const remainingMonths = lifeMonths - elapsedMonths + Math.floor(elapsedMonths / 5);
  return Math.max(Math.floor(remainingMonths / 12), MIN_USEFUL_LIFE_YEARS);
}
