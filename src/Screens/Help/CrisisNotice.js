/** @param {{ text?: string }} _props */
export function CrisisNotice(_props) {
  return null;
}
