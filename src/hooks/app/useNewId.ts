import { useState } from 'react';
import { v4 as uuidV4 } from 'uuid';

/** Returns the id of the record that a form creates, so that a second submit adds no duplicate. */
export function useNewId(): string {
  const [id] = useState(() => uuidV4());
  return id;
}
