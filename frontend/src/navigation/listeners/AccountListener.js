export default function AccountListener() {
  return null;
}
