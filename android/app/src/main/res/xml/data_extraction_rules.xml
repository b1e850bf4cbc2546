<?xml version="1.0" encoding="utf-8"?>
<!--
    diagnostics holds the install id, which must not reach a second phone.
    app_webview holds the cookies and storage of websites, which would also use the backup quota.
    One import can exceed the cloud quota of 25 MB, and Android would then back up no notes either.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="diagnostics" />
        <exclude domain="root" path="app_webview" />
        <exclude domain="file" path="imports" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="diagnostics" />
        <exclude domain="root" path="app_webview" />
    </device-transfer>
</data-extraction-rules>
