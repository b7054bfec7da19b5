<!-- Android 11 and earlier. Naming one file excludes all others, whose media would pass the 25 MB quota. -->
<full-backup-content>
    <include domain="file" path="launcher-backup.json" />
</full-backup-content>
