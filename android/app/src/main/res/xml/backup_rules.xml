<?xml version="1.0" encoding="utf-8"?>
<!-- The cloud backup rules of data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content>
    <exclude domain="file" path="diagnostics" />
    <exclude domain="root" path="app_webview" />
    <exclude domain="file" path="imports" />
</full-backup-content>
