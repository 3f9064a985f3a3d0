<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Anything that is not included, such as the session token, is excluded. -->
<full-backup-content>
  <include domain="file" path="SQLite" />
</full-backup-content>
