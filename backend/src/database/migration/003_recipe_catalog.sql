-- Provides levenshtein_less_equal. It is a trusted extension, so the database's owner may create it.
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- recipe is the API's response. The other columns are derived from it by the loader.
CREATE TABLE catalog_recipes (
  id text COLLATE "C" PRIMARY KEY,
  quality smallint NOT NULL,
  minutes real,
  kcal real,
  protein real,
  terms tsvector NOT NULL,
  recipe json NOT NULL
);

-- Each load replaces the next two tables with indexed ones: see repository/searchIndexRepository.js.

-- rank numbers the recipes from 1 by descending quality, and the rows are stored in that order.
CREATE TABLE recipe_search (
  rank integer NOT NULL,
  minutes real,
  kcal real,
  protein real,
  recipe_id text COLLATE "C" NOT NULL,
  terms tsvector NOT NULL
);

CREATE TABLE recipe_lexicon (
  word text COLLATE "C" NOT NULL,
  recipe_count integer NOT NULL
);
