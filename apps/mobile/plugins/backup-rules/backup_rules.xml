<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier: the same rules as cloud-backup in data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="file" path="SQLite" />
  <include domain="sharedpref" path="." />
  <exclude domain="sharedpref" path="SecureStore.xml" />
</full-backup-content>
