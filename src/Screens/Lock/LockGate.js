/** @param {{ children: import('react').ReactNode }} props */
export function LockGate({ children }) {
  return children;
}
