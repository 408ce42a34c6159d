-- Up Migration
CREATE DOMAIN https_url AS text
  CHECK (VALUE ~ '^https://[^\s/\\?#@]+([/?#]\S*)?$' AND length(VALUE) <= 2048);

CREATE DOMAIN icon_url AS text
  CHECK (VALUE ~ '^(https://|data:image/png;base64,)\S+$' AND length(VALUE) <= 16384);

CREATE DOMAIN short_text AS text
  CHECK (VALUE ~ '\S' AND length(VALUE) <= 100);

CREATE TABLE previews (
  layout_hash text NOT NULL,
  content_hash text NOT NULL,
  png bytea NOT NULL,
  byte_count integer GENERATED ALWAYS AS (octet_length(png)) STORED,
  upload_sequence bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (layout_hash, content_hash),
  UNIQUE (upload_sequence) INCLUDE (byte_count)
);

CREATE TABLE games (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name short_text NOT NULL,
  url https_url NOT NULL,
  icon icon_url,
  sort_order integer NOT NULL DEFAULT 0
);

CREATE TABLE banners (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  text short_text NOT NULL,
  url https_url NOT NULL,
  icon icon_url,
  is_active boolean NOT NULL DEFAULT true
);

-- Down Migration
DROP TABLE banners, games, previews;
DROP DOMAIN short_text, icon_url, https_url;
