import type { DemoReceipt } from '../demoTypes.ts';

export const RECEIPTS = {
  cafe: {
    merchant: 'Café Aurora',
    address: 'Rua Nova 12, Lisboa',
    currency: 'EUR',
    tableColor: '#a9784e',
    centsByProduct: { '2 Coffee': 560, '4 Nata': 600, '1 Tosta': 680 },
  },
  florist: {
    merchant: 'Casa Verde',
    address: 'Rua das Flores 48, Lisboa',
    currency: 'EUR',
    tableColor: '#4f7a63',
    centsByProduct: { Monstera: 2400, 'Clay pot': 950, 'Potting soil': 425 },
  },
  bookshop: {
    merchant: 'Livraria do Rio',
    address: 'Rua do Cais 7, Lisboa',
    currency: 'EUR',
    tableColor: '#b5654a',
    centsByProduct: { 'Coast walking guide': 1690, Notebook: 750, '3 Postcard': 360 },
  },
  pub: {
    merchant: 'The Copper Kettle',
    address: '21 Mill Street, London',
    currency: 'GBP',
    tableColor: '#5c3f35',
    centsByProduct: { 'Fish pie': 1650, 'Leek soup': 750, '2 Cider': 1180, 'Apple crumble': 700 },
  },
  outfitter: {
    merchant: 'Northline Outdoor',
    address: '85 Canal Road, London',
    currency: 'GBP',
    tableColor: '#3d5a80',
    centsByProduct: { 'Rain jacket': 6500, 'Wool socks': 1250 },
  },
  bicycleShop: {
    merchant: 'Ciclo Norte',
    address: 'Avenida do Parque 90, Lisboa',
    currency: 'EUR',
    tableColor: '#8a8f5c',
    centsByProduct: { 'Brake pads': 1400, 'Inner tube': 650, Labour: 2500 },
  },
  restaurant: {
    merchant: 'Tasca do Farol',
    address: 'Rua da Praia 3, Cascais',
    currency: 'EUR',
    tableColor: '#2c7482',
    centsByProduct: { '2 Grilled sardines': 2300, 'Tomato salad': 550, 'Vinho verde': 1200 },
  },
  market: {
    merchant: 'Mercado Sul',
    address: 'Rua do Sol 25, Lisboa',
    currency: 'EUR',
    tableColor: '#56707a',
    centsByProduct: { 'Ground coffee': 490, 'Olive oil': 725, Peaches: 380, 'Sheep cheese': 1620 },
  },
  bakery: {
    merchant: 'Padaria Estrela',
    address: 'Rua da Lapa 31, Lisboa',
    currency: 'EUR',
    tableColor: '#b9855a',
    centsByProduct: { 'Rye loaf': 420, '2 Croissant': 380, 'Orange juice': 350 },
  },
} satisfies Record<string, DemoReceipt>;
