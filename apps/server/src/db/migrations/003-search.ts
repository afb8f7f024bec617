export const search = /* sql */ `
-- Best first, so that "good or better" is a comparison.
CREATE TYPE item_condition AS ENUM ('like_new', 'good', 'worn');

ALTER TABLE items
  ADD age_from smallint,
  ADD age_to smallint,
  ADD shoe_size real CHECK (shoe_size BETWEEN 0 AND 13.5),
  ADD condition item_condition,
  ADD can_drop_off boolean NOT NULL DEFAULT false,
  ADD CONSTRAINT age_is_a_range CHECK (
    (age_from IS NULL) = (age_to IS NULL) AND age_from BETWEEN 0 AND age_to
  );
`;
