import { DOMParser } from '@xmldom/xmldom';

export function parseXml(text) {
  return new DOMParser().parseFromString(text, 'text/xml');
}

/** Returns the descendants with a tag name (`*` for all), in document order. */
export function findElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function hasClass(element, className) {
  return element.getAttribute('class').split(' ').includes(className);
}

export function findGroups(parent, className) {
  return findElements(parent, 'g').filter((group) => hasClass(group, className));
}

/** Returns the element and its ancestors, innermost first. */
export function listAncestors(element) {
  return element?.tagName ? [element, ...listAncestors(element.parentNode)] : [];
}

export function readNumber(element, attributeName) {
  return Number.parseFloat(element.getAttribute(attributeName)) || 0;
}
