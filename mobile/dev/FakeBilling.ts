import { PRODUCTS, type Product, type Purchase } from '@/domain/entitlement/entitlement';
import { DAY_MS } from '@/domain/time/studyDay';
import { PurchaseCancelledError, type Billing, type ProductOffer } from '@/services/billing';
import type { Clock } from '@/services/clock';

export const SLOW_RESPONSE_MS = 20_000;

/**
 * 'slow' answers every call after `SLOW_RESPONSE_MS` and 'offline' rejects every call. 'refuse'
 * rejects a purchase or a restore, and 'cancel' closes the store's sheet on either.
 */
export const FAILURE_MODES = ['none', 'slow', 'offline', 'refuse', 'cancel'] as const;
export type FailureMode = (typeof FAILURE_MODES)[number];

const PRICES: Record<Product, string> = { monthly: '$4.99', yearly: '$29.99', lifetime: '$69.99' };
const SUBSCRIPTION_DURATIONS_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** A store in memory, with one account. Its subscriptions do not renew. */
export class FakeBilling implements Billing {
  failureMode: FailureMode = 'none';
  private accountPurchase: Purchase | 'none' = 'none';
  private isInstallationLinked = false;

  constructor(private readonly clock: Pick<Clock, 'getTime'>) {}

  /** Sets what the account owns, as if bought in this installation. Lifetime ignores `expiresAt`. */
  setPurchase(product: Product | 'none', expiresAt?: number): void {
    this.accountPurchase = product === 'none' ? 'none' : this.createPurchase(product, expiresAt);
    this.isInstallationLinked = true;
  }

  /** The account keeps its purchase, which the new installation sees only after `restore`. */
  simulateReinstall(): void {
    this.isInstallationLinked = false;
  }

  async getProducts(): Promise<ProductOffer[]> {
    await this.simulateConnection();
    return PRODUCTS.map((product) => ({ product, price: PRICES[product] }));
  }

  async purchase(product: Product): Promise<Purchase> {
    await this.simulateSheet();
    const owned = this.getActivePurchase();
    const isOwned = owned !== 'none' && [product, 'lifetime'].includes(owned.product);
    this.accountPurchase = isOwned ? owned : this.createPurchase(product);
    this.isInstallationLinked = true;
    return this.accountPurchase;
  }

  async restore(): Promise<Purchase | 'none'> {
    await this.simulateSheet();
    this.isInstallationLinked = true;
    return this.getActivePurchase();
  }

  async getStatus(): Promise<Purchase | 'none'> {
    // Read before the delay, so that a slow answer is as stale as a real one.
    const status = this.isInstallationLinked ? this.getActivePurchase() : 'none';
    await this.simulateConnection();
    return status;
  }

  private createPurchase(product: Product, expiresAt?: number): Purchase {
    const timestamp = this.clock.getTime();
    const purchaseToken = `fake-${product}-${timestamp}`;
    if (product === 'lifetime') {
      return { product, purchaseToken };
    }
    const defaultExpiresAt = timestamp + SUBSCRIPTION_DURATIONS_MS[product];
    return { product, purchaseToken, expiresAt: expiresAt ?? defaultExpiresAt };
  }

  private getActivePurchase(): Purchase | 'none' {
    const purchase = this.accountPurchase;
    const isActive =
      purchase !== 'none' && this.clock.getTime() <= (purchase.expiresAt ?? Infinity);
    return isActive ? purchase : 'none';
  }

  private async simulateConnection(): Promise<void> {
    if (this.failureMode === 'offline') {
      throw new Error('The store is unreachable: failureMode is "offline".');
    }
    if (this.failureMode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  private simulateSheet(): Promise<void> {
    if (this.failureMode === 'refuse') {
      throw new Error('The store refused the request: failureMode is "refuse".');
    }
    if (this.failureMode === 'cancel') {
      throw new PurchaseCancelledError();
    }
    return this.simulateConnection();
  }
}
