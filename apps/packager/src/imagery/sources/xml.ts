import { readXml, type XmlElement } from '@offline-mapper/core/formats/reading/xml.ts';

/** Returns every element called `name`, with its descendants. */
export async function findElements(text: string, name: string): Promise<XmlElement[]> {
  const elements: XmlElement[] = [];
  async function* readChunks(): AsyncGenerator<{ text: string; fraction: number }> {
    yield { text, fraction: 1 };
  }
  await readXml(readChunks(), {
    textElementName: 'description',
    closeElement(element) {
      if (element.name === name) elements.push(element);
      // KML's placemarks can be most of a large file, and hold no imagery.
      return element.name === name || element.name === 'Placemark';
    },
    flush: async () => undefined,
  });
  return elements;
}
