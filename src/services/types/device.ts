import type { RecognizedLine } from '../../domain/recognizedText';
import type { Photo } from './camera';

export interface SecureStorage {
  /** Returns null for an absent key and rejects when storage is unreadable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Network {
  /**
   * Calls `listener` with the current state and after each change. Returns the
   * function that unsubscribes.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface TextRecognizer {
  recognizeLines(photo: Photo): Promise<RecognizedLine[]>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSharing {
  /** Opens the share sheet for a UTF-8 file. Resolves on cancellation too. */
  shareTextFile(file: TextFile): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'tick' | 'success'): void;
}
