<?xml version="1.0" encoding="utf-8"?>
<!-- The diagnostics directory holds the install id, which must not reach a second phone. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="diagnostics" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="diagnostics" />
    </device-transfer>
</data-extraction-rules>
