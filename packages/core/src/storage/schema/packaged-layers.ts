export const PACKAGED_LAYER_TABLES = `
-- Holds positions only, because a protected map's layer names must stay out of this database.
CREATE TABLE hidden_packaged_layers (
  map_id TEXT NOT NULL REFERENCES maps (id) ON DELETE CASCADE,
  layer_key INTEGER NOT NULL,
  PRIMARY KEY (map_id, layer_key)
) STRICT, WITHOUT ROWID;
`;
