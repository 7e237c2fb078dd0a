export { PaywallSheet as default } from '@/components/paywall/paywall-sheet';
