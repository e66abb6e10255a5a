#!/usr/bin/env node
// A fake of OpenAI's whisper program. A file's transcript is its own content, and an empty file is
// skipped. It saves its options to options.json, and rejects any option that is not listed here.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    model: { type: 'string' },
    language: { type: 'string' },
    temperature: { type: 'string' },
    temperature_increment_on_fallback: { type: 'string' },
    output_format: { type: 'string' },
    output_dir: { type: 'string' },
  },
});

fs.writeFileSync(path.join(values.output_dir, 'options.json'), JSON.stringify(values));
for (const filePath of positionals) {
  const transcript = fs.readFileSync(filePath, 'utf8');
  const fileName = `${path.parse(filePath).name}.${values.output_format}`;
  if (transcript) fs.writeFileSync(path.join(values.output_dir, fileName), `${transcript}\n`);
}
