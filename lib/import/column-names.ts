/**
 * The headers that mean each field, best first, as `normalizeHeader` leaves them. A trailing `*` stands for any text.
 * They cover the exports of Bitiki, Loyverse, Square, Shopify, Odoo and Open Source POS.
 */
export const COLUMN_NAMES = {
  products: {
    name: `name, nom, product name, nom du produit, nom produit, item name, nom de l article, nom article, title, titre,
      product, produit, item, article, designation, libelle, products, produits, items, articles, display name,
      nom d affichage, description`,
    salePrice: `sale price, selling price, sales price, retail price, prix de vente, prix vente, variant price, price,
      prix, default price, prix par defaut, list price, unit price, prix unitaire, prix de vente unitaire, tarif, pv,
      pu, p u`,
    costPrice: `cost price, prix d achat, prix achat, cost, cout, cost per item, cout par article, default unit cost,
      cout unitaire par defaut, unit cost, cout unitaire, cout d achat, prix de revient, standard price,
      purchase price, buying price, purchase cost, pa`,
    stock: `stock, in stock, en stock, quantity, quantite, qty, qte, opening stock, stock de depart, stock initial,
      stock actuel, stock qty, stock quantity, quantite en stock, qte en stock, variant inventory qty,
      inventory quantity, quantity on hand, qty available, quantite disponible, on hand, current quantity*,
      quantite actuelle*, location *`,
    sku: `sku, reference, ref, ugs, variant sku, internal reference, reference interne, default code, item code,
      code article, product code, code produit, code`,
    barcode: `barcode, bar code, code barres, code barre, code a barres, codebarre, variant barcode, gtin, ean, upc,
      upc ean isbn`,
    category: `category, categorie, reporting category, categories, type, product type, product category,
      categorie de produits, categorie d article, categ id, rayon, famille`,
    unit: 'unit, unite, unit of measure, unite de mesure, uom, uom id',
    isSoldByWeight: 'sold by weight, vendu au poids',
    lowStockThreshold: `low stock threshold, seuil d alerte, low stock, stock bas, stock faible, stock minimum, stock min,
      minimum stock, stock d alerte, seuil, reorder level, stock alert count*`,
    vatExempt: 'vat exempt, exonere de tva, exonere',
    isTaxable: 'taxable, variant taxable, charge tax',
    tracksStock: 'track stock, suivre le stock, suivi du stock',
    archived: 'archived, archive',
    handle: 'handle, url handle, variant group, groupe de variantes',
    variant: `variant, variante, variation name, nom de la variante, option value, valeur de l option, variant values,
      valeurs de la variante, attribute values`,
    packName: 'pack name, nom du conditionnement',
    packSize: 'pack size, contenu du conditionnement',
    packPrice: 'pack price, prix du conditionnement',
    packBarcode: 'pack barcode, code barres du conditionnement',
  },
  customers: {
    name: `name, nom, customer name, nom du client, nom client, full name, nom complet, nom et prenom, nom et prenoms,
      prenom et nom, customer, client, customers, clients, display name, complete name, last name, surname,
      nom de famille`,
    firstName: 'first name, prenom, prenoms',
    company: 'company, company name, societe, entreprise',
    phone: `phone, telephone, phone number, numero de telephone, n de telephone, tel, mobile, mobile number, portable,
      whatsapp, default address phone, contact`,
    debt: `owes, doit, debt, dette, amount owed, amount due, montant du, reste a payer, solde du, balance due,
      total due, total du, total receivable, creance, ardoise, solde, balance, credit`,
    points: 'points, points balance, solde de points, loyalty points, points de fidelite, points fidelite',
    creditLimit: 'credit limit, plafond, limite de credit, plafond de credit',
    note: 'note, notes, comments, comment, commentaire, commentaires, remarque, observations, memo',
    archived: 'archived, archive',
  },
};

export type ImportKind = keyof typeof COLUMN_NAMES;

export const IMPORT_KINDS = Object.keys(COLUMN_NAMES) as ImportKind[];

export type ImportField = { [Kind in ImportKind]: keyof (typeof COLUMN_NAMES)[Kind] }[ImportKind];

/** These take any number of columns. */
export const REPEATABLE_FIELDS: ImportField[] = [
  'variant',
  'packName',
  'packSize',
  'packPrice',
  'packBarcode',
];

export function listImportFields(kind: ImportKind): ImportField[] {
  return Object.keys(COLUMN_NAMES[kind]) as ImportField[];
}
