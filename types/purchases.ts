/** The add-ons, and what the app asks of an app store. */

export type ProductId = 'viewer3d' | 'wiring' | 'crimeScene';

export interface Product {
  productId: ProductId;
  /** As the store writes it, in the user's currency. */
  price: string;
}

export type PurchaseStatus = 'purchased' | 'pending' | 'cancelled' | 'failed';

export interface Transaction {
  productId: ProductId;
  status: PurchaseStatus;
  transactionId: string;
  /** When it reached this status. */
  date: string;
}

export interface Entitlement {
  productId: ProductId;
  purchasedAt: string;
  transactionId: string;
}

/** Any call rejects when the store can't be reached, or with a PurchaseStorageError. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** A product that is bought or pending already yields that transaction, and no second one. */
  buy(productId: ProductId): Promise<Transaction>;
  /** The user's history with the store: the latest transaction for each product. */
  restore(): Promise<Transaction[]>;
}
