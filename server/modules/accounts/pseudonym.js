import { randomInt } from 'node:crypto';

const QUALITIES = `Amber Autumn Brave Bright Calm Clear Coastal Copper Curious Dawn Early Gentle
  Golden Hardy Hazel Honest Hopeful Kind Mellow Misty Morning Nimble Northern Patient Quiet River
  Silver Spring Steady Summer Sunny Swift Thoughtful Valley Warm Willow Winter Wise`.split(/\s+/);

const BEINGS =
  `Alder Aspen Badger Birch Cedar Clover Crane Curlew Dolphin Dove Falcon Fern Finch Fox
  Hare Heron Ibis Juniper Kestrel Lark Linnet Lynx Maple Marten Oak Osprey Otter Owl Pine Plover
  Puffin Robin Rowan Seal Sparrow Starling Swan Tern Thrush Wren`.split(/\s+/);

/** @param {string[]} words */
const anyOf = (words) => words[randomInt(words.length)];

/** A name such as "Quiet Heron", which says nothing about its owner. */
export const pseudonym = () => `${anyOf(QUALITIES)} ${anyOf(BEINGS)}`;
