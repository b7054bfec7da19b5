export function BillingSettingsRows() {
  return null;
}
