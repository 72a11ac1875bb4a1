import type { Product } from '@/domain/entitlement/entitlement';

interface ProductText {
  name: string;
  /** Follows the price. */
  period: string;
  terms: string;
}

export const PRODUCT_TEXTS: Record<Product, ProductText> = {
  monthly: { name: 'Monthly', period: 'per month', terms: 'Renews until you cancel.' },
  yearly: { name: 'Yearly', period: 'per year', terms: 'Renews until you cancel.' },
  lifetime: { name: 'Lifetime', period: 'once', terms: 'Nothing renews.' },
};
