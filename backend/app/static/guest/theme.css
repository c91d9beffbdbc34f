/* The colours are those of mobile/src/theme/palettes.js. */
:root {
  --screen-background: #f8fafc;
  --screen-gradient-start: #ede9fe;
  --card-background: #ffffff;
  --card-border: #e2e8f0;
  --primary-text: #0f172a;
  --secondary-text: #3f4c61;
  --accent-text: #5b21b6;
  --accent-background: #ede9fe;
  --success-text: #065f46;
  --danger-text: #991b1b;
  --input-border: #64748b;
  --progress-track: #cbd5e1;
  --action-text: #ffffff;
  --action-gradient: linear-gradient(135deg, #6d28d9, #1e40af);
}

@media (prefers-color-scheme: dark) {
  :root {
    --screen-background: #0f172a;
    --screen-gradient-start: #1e1447;
    --card-background: #1e293b;
    --card-border: #334155;
    --primary-text: #ffffff;
    --secondary-text: #cbd5e1;
    --accent-text: #c4b5fd;
    --accent-background: #2a1f5c;
    --success-text: #6ee7b7;
    --danger-text: #fca5a5;
    --input-border: #94a3b8;
    --progress-track: #3f4654;
  }
}
