import type { Pack } from '@/domain/packs';

export type SampleGood = {
  name: string;
  category: string;
  unit: string;
  salePrice: number;
  costPrice: number;
  vatExempt: boolean;
  tracksStock: boolean;
  packs: Pack[];
};

const VAT_EXEMPT_CATEGORIES = ['Céréales', 'Frais'];

const PACKS_BY_NAME: Record<string, Pack[]> = {
  'Riz brisé parfumé': [{ name: 'sac', size: 25_000, price: 11_750, priceCurrency: 'XOF', barcode: null }],
  'Soda cola 33 cl': [{ name: 'carton', size: 24_000, price: 7500, priceCurrency: 'XOF', barcode: null }],
};

/** Name, category, unit, sale price and cost in XOF. The most often sold come first. */
const ROWS: [string, string, string, number, number][] = [
  ['Pain baguette', 'Frais', 'pièce', 150, 125],
  ['Eau en sachet', 'Boissons', 'sachet', 50, 25],
  ['Riz brisé parfumé', 'Céréales', 'kg', 500, 420],
  ['Sucre en poudre', 'Épicerie', 'kg', 700, 500],
  ['Bouillon cube', 'Épicerie', 'pièce', 50, 30],
  ['Œuf', 'Frais', 'pièce', 125, 95],
  ['Lait en poudre 25 g', 'Petit-déjeuner', 'sachet', 125, 85],
  ['Café Touba 100 g', 'Petit-déjeuner', 'sachet', 400, 260],
  ['Huile d’arachide 1 L', 'Épicerie', 'bouteille', 1500, 1080],
  ['Oignons', 'Frais', 'kg', 600, 450],
  ['Thé vert 25 g', 'Petit-déjeuner', 'paquet', 150, 95],
  ['Eau minérale 1,5 L', 'Boissons', 'bouteille', 400, 260],
  ['Concentré de tomate 70 g', 'Épicerie', 'sachet', 150, 95],
  ['Savon de ménage 250 g', 'Entretien', 'pièce', 350, 235],
  ['Café soluble en stick', 'Petit-déjeuner', 'sachet', 75, 45],
  ['Lessive en poudre 30 g', 'Entretien', 'sachet', 100, 60],
  ['Soda cola 33 cl', 'Boissons', 'bouteille', 350, 225],
  ['Spaghetti 500 g', 'Épicerie', 'paquet', 450, 300],
  ['Pommes de terre', 'Frais', 'kg', 650, 500],
  ['Sardines à l’huile', 'Épicerie', 'boîte', 500, 340],
  ['Biscuits sablés', 'Confiserie', 'paquet', 100, 62],
  ['Jus de bissap 50 cl', 'Boissons', 'bouteille', 500, 300],
  ['Pâte d’arachide', 'Épicerie', 'kg', 1400, 950],
  ['Allumettes', 'Maison', 'boîte', 25, 14],
  ['Lait caillé 250 g', 'Frais', 'sachet', 300, 235],
  ['Beurre 100 g', 'Petit-déjeuner', 'pièce', 650, 450],
  ['Pâte à tartiner 200 g', 'Petit-déjeuner', 'pot', 750, 510],
  ['Lait concentré sucré', 'Petit-déjeuner', 'boîte', 900, 620],
  ['Mil', 'Céréales', 'kg', 450, 360],
  ['Farine de blé', 'Céréales', 'kg', 500, 400],
  ['Vermicelles 500 g', 'Épicerie', 'paquet', 450, 300],
  ['Sel iodé 500 g', 'Épicerie', 'sachet', 100, 55],
  ['Vinaigre 1 L', 'Épicerie', 'bouteille', 400, 250],
  ['Moutarde 200 g', 'Épicerie', 'pot', 600, 400],
  ['Mayonnaise 250 ml', 'Épicerie', 'pot', 900, 610],
  ['Poivre moulu', 'Épicerie', 'sachet', 100, 55],
  ['Ail', 'Frais', 'kg', 2000, 1500],
  ['Niébé', 'Céréales', 'kg', 900, 700],
  ['Couscous de mil 500 g', 'Céréales', 'sachet', 600, 470],
  ['Soda orange 1,25 L', 'Boissons', 'bouteille', 800, 540],
  ['Jus de bouye 50 cl', 'Boissons', 'bouteille', 500, 300],
  ['Eau minérale 10 L', 'Boissons', 'bouteille', 1200, 820],
  ['Bonbon à la menthe', 'Confiserie', 'pièce', 25, 12],
  ['Cacahuètes grillées', 'Confiserie', 'sachet', 100, 55],
  ['Chips de plantain', 'Confiserie', 'sachet', 200, 120],
  ['Chewing-gum', 'Confiserie', 'pièce', 50, 27],
  ['Eau de Javel 1 L', 'Entretien', 'bouteille', 650, 420],
  ['Liquide vaisselle 500 ml', 'Entretien', 'bouteille', 700, 460],
  ['Éponge métallique', 'Entretien', 'pièce', 100, 50],
  ['Savon de toilette', 'Hygiène', 'pièce', 500, 320],
  ['Dentifrice 75 ml', 'Hygiène', 'pièce', 750, 490],
  ['Couche bébé', 'Hygiène', 'pièce', 150, 95],
  ['Serviettes hygiéniques', 'Hygiène', 'paquet', 700, 460],
  ['Beurre de karité 100 g', 'Hygiène', 'pot', 500, 280],
  ['Rasoir jetable', 'Hygiène', 'pièce', 150, 85],
  ['Bougie', 'Maison', 'pièce', 100, 60],
  ['Spirales anti-moustiques', 'Maison', 'paquet', 400, 250],
  ['Piles AA, lot de 2', 'Maison', 'paquet', 300, 170],
  ['Recharge de gaz 6 kg', 'Maison', 'pièce', 3200, 2450],
  ['Sac de riz 25 kg', 'Céréales', 'sac', 11_500, 10_250],
];

export const SAMPLE_GOODS: SampleGood[] = ROWS.map(([name, category, unit, salePrice, costPrice]) => ({
  name,
  category,
  unit,
  salePrice,
  costPrice,
  vatExempt: VAT_EXEMPT_CATEGORIES.includes(category),
  tracksStock: true,
  packs: PACKS_BY_NAME[name] ?? [],
}));
