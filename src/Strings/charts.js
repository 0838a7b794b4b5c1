export const charts = {
  /** @param {string} title */
  showNumbers: (title) => `Show the numbers: ${title}`,
  /** @param {string} title */
  showChart: (title) => `Show the chart: ${title}`,
  /** @param {{ label: string, value: string }[]} figures */
  spoken: (figures) =>
    `Chart. ${figures.map(({ label, value }) => `${label}: ${value}.`).join(' ')}`,
};
