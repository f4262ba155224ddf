export default function createFakeBillingAdapters() {
  return {};
}
