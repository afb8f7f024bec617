export const recalls = /* sql */ `
ALTER TABLE items ADD history_confirmed boolean NOT NULL DEFAULT false;

CREATE TABLE recalls (
  url text PRIMARY KEY CHECK (url LIKE 'https://www.gov.uk/%'),
  title text NOT NULL,
  -- Folded and without spaces. Null where the title names none, and then it matches nothing.
  brand text,
  published_at timestamptz(3) NOT NULL,
  -- Whether the listings that came before it have been compared with it.
  swept boolean NOT NULL DEFAULT false
);
CREATE INDEX recalls_by_brand ON recalls (brand);

-- Filled when a listing or a recall changes, so that reading an item compares nothing.
CREATE TABLE item_recalls (
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  recall_url text NOT NULL REFERENCES recalls ON DELETE CASCADE,
  PRIMARY KEY (item_id, recall_url)
);
CREATE INDEX item_recalls_by_recall ON item_recalls (recall_url);
`;
