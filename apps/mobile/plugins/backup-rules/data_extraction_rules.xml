<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. SecureStore is excluded because its key never leaves the phone. -->
<data-extraction-rules>
  <!-- No photos: above 25 MB, Android skips the whole cloud backup. -->
  <cloud-backup>
    <include domain="file" path="SQLite" />
    <include domain="sharedpref" path="." />
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <include domain="file" path="photos" />
    <include domain="sharedpref" path="." />
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </device-transfer>
</data-extraction-rules>
