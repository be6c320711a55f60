export default function TemporaryRoute(): null {
  return null;
}
