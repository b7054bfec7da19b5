<!-- Android 12 and later. Naming one file excludes all others, whose media would pass the 25 MB quota. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="launcher-backup.json" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="launcher-backup.json" />
    </device-transfer>
</data-extraction-rules>
