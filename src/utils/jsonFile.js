import { refusal } from './refusal';

/** The value in a JSON file. A file that holds none is refused with `message` and the cause. */
export function parseJsonFile(bytes, message = 'This file cannot be read') {
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal(message, 'It is not UTF-8 text; save it again as UTF-8');
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    const fault = error.message.replace(/[\s\0]+/g, ' ');
    throw refusal(message, text.trim() ? `It is not valid JSON: ${fault}` : 'It is empty');
  }
}
